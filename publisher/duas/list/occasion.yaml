wellKnown:
  - id: kumayl
    en: Dua Kumayl
    ur: دعائے کمیل
    tradition: shia
    text: { format: mobi, table: kumayl }
    works: [misbah]
    occasions: [mid-shaban]
  - id: tawassul
    en: Dua Tawassul
    ur: دعائے توسل
    tradition: shia
    text: { format: mobi, table: tawassul }
    works: [bihar]
  - id: nudba
    en: Dua Nudba
    ur: دعائے ندبہ
    tradition: shia
    text: { format: mobi, table: nudbah }
    works: [iqbal]
    occasions: [eid-al-fitr, eid-al-adha, ghadir]
  - id: ahd
    en: Dua Ahd
    ur: دعائے عہد
    tradition: shia
    text: { format: companion, file: E18 }
    works: [bihar]
    occasions: [mahdi-birth]
  - id: faraj
    en: Dua Faraj
    ur: دعائے فرج
    tradition: shia
    text: { format: mobi, table: azamulbala, midWord: [10] }
    occasions: [mahdi-birth]

months:
  - id: new-moon
    en: On seeing the new moon
    ur: نیا چاند دیکھنے پر
    tradition: sunni
    text: { format: tirmidhi, number: 3451 }
    occasions: [new-year, rajab, ramadan]
  - id: rajab
    en: Dua after the prayers in Rajab
    ur: رجب میں نماز کے بعد کی دعا
    tradition: shia
    text: { format: mobi, table: yamanarjohu }
    works: [mafatih]
    occasions: [rajab]
  - id: mabath
    en: Dua for the day of Mab'ath
    ur: روزِ مبعث کی دعا
    tradition: shia
    text: { format: mobi, table: meraj }
    works: [iqbal]
    occasions: [mabath]
  - id: shaban-third
    en: Dua for the third of Sha'ban
    ur: تین شعبان کی دعا
    tradition: shia
    text: { format: mobi, table: shabanbirth }
    occasions: [husayn-birth]
  - id: dahw-al-ard
    en: Dua for Dahw al-Ard
    ur: دحو الارض کی دعا
    tradition: shia
    text: { format: mobi, table: dahwulardh }
    occasions: [dahw-al-ard]

ramadan:
  - id: ramadan-crescent
    en: On seeing the Ramadan moon
    ur: رمضان کا چاند دیکھنے پر
    tradition: shia
    text: { format: mobi, table: cresentprophet }
    occasions: [ramadan]
  - id: iftitah
    en: Dua Iftitah
    ur: دعائے افتتاح
    tradition: shia
    text: { format: mobi, table: iftitah }
    works: [misbah]
    occasions: [ramadan]
  - id: ramadan-days
    en: Duas for the days of Ramadan
    ur: رمضان کے ہر دن کی دعائیں
    tradition: shia
    text: { format: mobi, table: ramadhandaily, lacksDay: 19 }
    occasions: [ramadan]
  - id: ramadan-after-prayer
    en: Dua after the prayers in Ramadan
    ur: رمضان میں نماز کے بعد کی دعا
    tradition: shia
    text: { format: mobi, table: allahhummaadkhil }
    occasions: [ramadan]
  - id: ramadan-sahar
    en: Dua before dawn in Ramadan
    ur: رمضان میں سحر کی دعا
    tradition: shia
    text: { format: mobi, table: yamafzayee }
    occasions: [ramadan]
  - id: iftar
    en: On breaking the fast
    ur: افطار کی دعا
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 11 }
    occasions: [ramadan]
  - id: ramadan-farewell
    en: Farewell to Ramadan
    ur: وداعِ رمضان
    tradition: shia
    text: { format: mobi, table: farewell }
    works: [sahifa]

qadr:
  - id: qadr-pardon
    en: For pardon on the Night of Qadr
    ur: شبِ قدر میں معافی کی دعا
    tradition: sunni
    text: { format: tirmidhi, number: 3513 }
    occasions: [qadr-21, qadr-23, qadr-27]
  - id: qadr-quran
    en: Dua with the Quran on the Qadr nights
    ur: شب ہائے قدر میں قرآن کے ساتھ دعا
    tradition: shia
    text: { format: passages, file: AA29, first: 4, last: 11 }
    occasions: [qadr-19, qadr-21, qadr-23]
  - id: jawshan-kabir
    en: Dua Jawshan Kabir
    ur: دعائے جوشن کبیر
    tradition: shia
    text: { format: mobi, table: joshankabeer }
    occasions: [qadr-19, qadr-21, qadr-23]
  - id: last-ten-nights
    en: Dua for the last ten nights
    ur: آخری دس راتوں کی دعا
    tradition: shia
    text: { format: mobi, table: ramadhanlast10nights }
    occasions: [qadr-21, qadr-23, qadr-27]
  - id: night-23
    en: Dua for the 23rd night
    ur: تئیسویں رات کی دعا
    tradition: shia
    text: { format: mobi, table: laylatulqadr }
    occasions: [qadr-23]
  - id: night-27
    en: Dua for the 27th night
    ur: ستائیسویں رات کی دعا
    tradition: shia
    text: { format: mobi, table: ramadhan27 }
    occasions: [qadr-27]

eid:
  - id: eid-before-prayer
    en: Before the Eid prayer
    ur: نمازِ عید سے پہلے کی دعا
    tradition: shia
    text: { format: mobi, table: eidsalat }
    occasions: [eid-al-fitr, eid-al-adha]
  - id: eid-qunut
    en: Qunut of the Eid prayer
    ur: نمازِ عید کا قنوت
    tradition: shia
    text: { format: mobi, table: eidqunoot }
    occasions: [eid-al-fitr, eid-al-adha]
  - id: eid-al-fitr
    en: Dua for Eid al-Fitr
    ur: عید الفطر کی دعا
    tradition: shia
    text: { format: mobi, table: fridaysahifa }
    works: [sahifa]
    occasions: [eid-al-fitr]
  - id: arafah
    en: Dua Arafah of Imam Husayn
    ur: امام حسین کی دعائے عرفہ
    tradition: shia
    text: { format: passages, file: AC12, first: 1, last: 8 }
    works: [iqbal]
    occasions: [arafah]
  - id: arafah-sajjad
    en: Dua Arafah of Imam Zayn al-Abidin
    ur: امام زین العابدین کی دعائے عرفہ
    tradition: shia
    text: { format: mobi, table: arafa }
    works: [sahifa]
    occasions: [arafah]
  - id: eid-al-adha
    en: Dua for Eid al-Adha
    ur: عید الاضحیٰ کی دعا
    tradition: shia
    text: { format: mobi, table: sacrifice, directions: [193] }
    works: [sahifa]
    occasions: [eid-al-adha]
