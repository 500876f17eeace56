# The works that a dua's `works` can name.
bihar: { en: Bihar al-Anwar, ur: بحار الانوار }
faqih: { en: Man la yahduruhu al-Faqih, ur: من لا یحضرہ الفقیہ }
ihtijaj: { en: al-Ihtijaj, ur: الاحتجاج }
iqbal: { en: Iqbal al-A'mal, ur: اقبال الاعمال }
jamal: { en: Jamal al-Usbu', ur: جمال الاسبوع }
kamil: { en: Kamil al-Ziyarat, ur: کامل الزیارات }
mafatih: { en: Mafatih al-Jinan, ur: مفاتیح الجنان }
misbah: { en: Misbah al-Mutahajjid, ur: مصباح المتہجد }
sahifa: { en: al-Sahifa al-Sajjadiyya, ur: صحیفۂ سجادیہ }
sahifaAppendix: { en: Appended to al-Sahifa al-Sajjadiyya, ur: ملحقاتِ صحیفۂ سجادیہ }
uyun: { en: Uyun Akhbar al-Rida, ur: عیون اخبار الرضا }
