# What else people call each work and its author. The names are model-labelled.
tafsir-muqatil: [تفسیر مقاتل]
tafsir-abd-al-razzaq: [Tafsir Abdur Razzaq, Tafsir al-San'ani, تفسير الصنعاني]
tafsir-ibn-abi-zamanin: [Tafsir Ibn Abi Zamanin, تفسير ابن أبي زمنين]
tafsir-al-wajiz: [Tafsir al-Wahidi, al-Wajiz, تفسير الواحدي, الوجيز]
ahkam-al-quran-harrasi: [Ahkam al-Quran al-Harrasi, Ilkiya, أحكام القرآن للكيا الهراسي]
tafsir-ibn-abd-al-salam: [Tafsir Ibn Abd al-Salam, Izzuddin ibn Abdus Salam, عز الدين بن عبد السلام]
tafsir-al-iji: [Tafsir al-Iji, تفسير الإيجي]
tafsir-al-jalalayn:
  [Jalalayn, Tafseer-e-Jalalain, Jalaluddin Suyuti, Jalaluddin Mahalli, جلالین شریف]
tafsir-al-qummi: [Tafsir Ali ibn Ibrahim, تفسير علي بن إبراهيم]
tafsir-al-ayyashi: [Tafseer-e-Ayashi]
tafsir-furat: [Tafsir Furat, تفسير فرات]
tafsir-al-askari: [Tafsir Imam Hasan Askari, تفسیر امام حسن عسکری]
haqaiq-al-tawil: [Haqa'iq al-Ta'wil fi Mutashabih al-Tanzil, حقائق التأويل في متشابه التنزيل]
fiqh-al-quran: [Fiqh al-Quran al-Rawandi, فقه القرآن للراوندي]
tafsir-al-asfa: [al-Asfa, Mulla Muhsin Faiz Kashani, الأصفى في تفسير القرآن, ملا محسن فیض کاشانی]

sahih-al-bukhari:
  [
    Bukhari,
    Bukhari Sharif,
    al-Jami al-Sahih,
    Muhammad ibn Isma'il al-Bukhari,
    البخاري,
    الجامع الصحيح,
    بخاری شریف,
  ]
sahih-muslim: [Muslim, Muslim Sharif, مسلم, مسلم شریف]
muwatta-malik: [Muwatta Malik, Muwatta Imam Malik, Malik, موطأ مالك, موطا امام مالک]
sunan-abi-dawud: [Abu Dawud, Sunan Abu Dawood, Abu Daud, أبو داود, سنن ابو داؤد, ابو داؤد شریف]
jami-al-tirmidhi: [Tirmidhi, Sunan al-Tirmidhi, Jami Tirmizi, الترمذي, جامع الترمذي, ترمذی شریف]
sunan-al-nasai:
  [
    Nasai,
    Sunan an-Nasai,
    al-Sunan al-Sughra,
    al-Mujtaba,
    النسائي,
    السنن الصغرى,
    المجتبى,
    نسائی شریف,
  ]
sunan-ibn-majah: [Ibn Majah, Sunan Ibn-e-Maja, ابن ماجه, ابن ماجہ شریف]
sunan-al-darimi: [Darimi, Musnad al-Darimi, الدارمي, مسند الدارمي]
sunan-al-daraqutni: [Daraqutni, Sunan Darqutni, الدارقطني, سنن دار قطنی]
sahih-ibn-khuzaymah: [Ibn Khuzaymah, Ibn Khuzaima, ابن خزيمة]
al-adab-al-mufrad: [Adab, Adabul Mufrad]
riyad-al-salihin:
  [Riyad, Riyadus Salihin, Riyadh as-Saliheen, Riyazus Saliheen, Gardens of the Righteous]
adhkar-al-nawawi: [Kitab al-Adhkar, Azkar Nawawi, Hilyat al-Abrar, الأذكار النووية, حلية الأبرار]
arbaun-al-nawawi:
  [Forty Hadith, 40 Hadith Nawawi, Nawawi's Forty, Arbaeen Nawawi, الأربعين النووية, اربعین نووی]
usul-al-kafi: [al-Kafi, Kitab al-Kafi, Usool-e-Kafi, Kulaini, الكافي, أصول الكافي]
rawdat-al-kafi: [Rawdah, Rauzat al-Kafi, al-Kafi volume 8, روضة الكافي, روضہ کافی]
man-la-yahduruhu-al-faqih: [al-Faqih, Man La Yahzuruhul Faqih, Ibn Babawayh, الفقيه, ابن بابويه]
al-istibsar:
  [al-Istibsar fima Ukhtulifa min al-Akhbar, Shaykh al-Ta'ifa, الاستبصار فيما اختلف من الأخبار]
nahj-al-balagha:
  [Nahj, Nahjul Balagha, Peak of Eloquence, Sermons of Imam Ali, Sayyid Razi, النهج, سید رضی]
nahj-al-balagha-numbered:
  [
    Nahj,
    Nahj al-Balagha,
    Nahjul Balagha,
    Peak of Eloquence,
    Sermons of Imam Ali,
    Sayyid Razi,
    النهج,
    نهج البلاغة,
    سید رضی,
  ]
sahifa-sajjadiyya:
  [
    Sahifa,
    Sahifa Kamila,
    Sahifa-e-Sajjadia,
    Psalms of Islam,
    Imam Sajjad,
    Zainul Abideen,
    الصحيفة الكاملة,
    زبور آل محمد,
    الإمام السجاد,
  ]
misbah-al-mutahajjid: [Misbah, Misbahul Mutahajjid, al-Misbah al-Kabir, مصباح المتهجد وسلاح المتعبد]
basair-al-darajat: [Basairud Darajat]
qurb-al-isnad: [Qurbul Asnad]
al-khisal: [Khisal al-Saduq, Ibn Babawayh, خصال الصدوق]
uyun-akhbar-al-rida: [Uyun Akhbar al-Reza, Oyoon Akhbar-e-Raza, Ibn Babawayh]
ilal-al-sharai: [Ilalush Sharaye, Ibn Babawayh, علل الشرايع]
al-tawhid-saduq: [Kitab al-Tawhid, Tauheed Saduq, Ibn Babawayh, توحيد الصدوق]
maani-al-akhbar: [Maaniul Akhbar, Ibn Babawayh]
amali-al-saduq: [Amali Saduq, Majalis al-Saduq, Ibn Babawayh, أمالي الصدوق, مجالس الصدوق]
kamal-al-din: [Kamal al-Din, Kamaluddin, Ikmal al-Din, Ibn Babawayh, كمال الدين, إكمال الدين]
amali-al-mufid: [Amali Mufid, أمالي المفيد]
amali-al-tusi: [Amali Tusi, أمالي الطوسي]
tuhaf-al-uqul: [Tuhaful Uqool, تحف العقول عن آل الرسول]
al-ihtijaj: [Ihtijaj Tabarsi, احتجاج الطبرسي]
daaim-al-islam: [Pillars of Islam, Daimul Islam, Qazi Noman]

tarikh-khalifa: [Tarikh Ibn Khayyat]
akhbar-makka: [Tarikh Makkah, History of Mecca, تاريخ مكة]
futuh-misr: [Conquest of Egypt, فتوح مصر وأخبارها]
tarikh-al-madina: [Akhbar al-Madina, History of Medina, أخبار المدينة, تاريخ المدينة المنورة]
al-marifa-wa-al-tarikh: [Tarikh al-Fasawi, تاريخ الفسوي]
futuh-al-buldan: [Origins of the Islamic State, Balazuri]
al-rawdatayn: [Book of the Two Gardens, كتاب الروضتين]
tarikh-abi-al-fida: [Tarikh Abi al-Fida, Abulfeda, تاريخ أبي الفداء]
al-ibar: [al-Ibar, Zahabi, العبر]
tarikh-al-khulafa: [History of the Caliphs, Tareekh ul Khulafa, Jalaluddin Suyuti]
wafa-al-wafa: [Wafaul Wafa, وفاء الوفا]
al-akhbar-al-tiwal: [Akhbarut Tiwal]
al-futuh: [Futuh Ibn A'tham, Tarikh Asam Kufi, تاریخ اعثم کوفی]
waqat-siffin: [Kitab Siffin, Battle of Siffin, كتاب صفين]
tarikh-al-yaqubi: [Tareekh-e-Yaqoobi, Ibn Wadih, ابن واضح]
maqatil-al-talibiyyin: [Maqatilut Talibeen, Abul Faraj Isbahani]
al-jamal: [Battle of the Camel, al-Nusra fi Harb al-Basra, النصرة في حرب البصرة]
al-luhuf: [Lohoof, al-Malhuf, Maqtal Ibn Tawus, لہوف, الملهوف على قتلى الطفوف]
al-fakhri: [Tarikh al-Fakhri, تاريخ الفخري]
qisas-al-anbiya-rawandi: [Qasas ul Anbiya, Stories of the Prophets]

sirat-ibn-ishaq: [al-Siyar wa al-Maghazi, Seerat Ibn Ishaq, السير والمغازي]
sirat-ibn-hisham:
  [Sirat Ibn Hisham, Seerat Ibn-e-Hisham, Seerat un Nabi, سيرة ابن هشام, سیرت ابن ہشام, سیرت النبی]
maghazi-al-waqidi: [Maghazi al-Waqidi, مغازي الواقدي]
shamail-al-tirmidhi: [Shamail, Shamail al-Tirmidhi, Shamail Tirmizi, الشمائل, شمائل الترمذي]
jawami-al-sira: [Sirat Ibn Hazm, جوامع السيرة النبوية]
al-shifa: [al-Shifa, Ash-Shifa, Shifa Sharif, Qazi Ayaz, الشفاء, شفا شریف]
uyun-al-athar: [Sirat Ibn Sayyid al-Nas, عيون الأثر في فنون المغازي والشمائل والسير]
al-fusul-fi-al-sira: [al-Fusul fi Sirat al-Rasul, Ibn Kaseer, الفصول في سيرة الرسول]
al-irshad: [Kitab al-Irshad, Book of Guidance, إرشاد المفيد]
ilam-al-wara: [Beacons of Light, Tabarsi, إعلام الورى]
manaqib-al-abi-talib: [Manaqib Ibn Shahr Ashub, مناقب ابن شهر آشوب]
kashf-al-ghumma: [Kashful Ghumma, Arbili, كشف الغمة]
al-kharaij: [al-Kharaij, الخرائج]
sharh-al-akhbar: [Qazi Noman, شرح الأخبار في فضائل الأئمة الأطهار]
rawdat-al-waizin: [Rauzatul Waizeen, Fattal Nishapuri]

al-tarikh-al-kabir: [Tarikh al-Bukhari, Tareekh-e-Kabeer, تاريخ البخاري]
marifat-al-thiqat: [Thiqat al-Ijli, Tarikh al-Thiqat, ثقات العجلي, تاريخ الثقات]
al-duafa-al-kabir: [Du'afa al-Uqayli, ضعفاء العقيلي]
al-istiab: [al-Isti'ab, الاستيعاب]
al-kashif: [Zahabi, الكاشف في معرفة من له رواية في الكتب الستة]
tadhkirat-al-huffaz: [Tazkiratul Huffaz, Zahabi]
taqrib-al-tahdhib: [Taqrib, Taqreeb ut Tahzeeb, التقريب]
rijal-al-barqi: [Tabaqat al-Rijal, طبقات الرجال]
rijal-al-kashshi: [Kashshi, Rijal Kashi, الكشي, رجال الكشي]
rijal-al-najashi: [Najashi, Fihrist al-Najashi, النجاشي, فهرست النجاشي, فهرست أسماء مصنفي الشيعة]
rijal-al-tusi: [Rijal al-Shaykh, al-Abwab, رجال الشيخ, الأبواب]
fihrist-al-tusi: [Fihrist al-Tusi, فهرست الطوسي]
khulasat-al-aqwal: [Rijal al-Allama, al-Khulasa, رجال العلامة الحلي, الخلاصة]
naqd-al-rijal: [Rijal al-Tafrishi, رجال التفرشي]
