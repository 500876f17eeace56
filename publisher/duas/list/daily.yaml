morningEvening:
  - id: morning-adhkar
    en: Morning adhkar
    ur: صبح کے اذکار
    tradition: sunni
    text: { format: adhkar, time: morning }
  - id: evening-adhkar
    en: Evening adhkar
    ur: شام کے اذکار
    tradition: sunni
    text: { format: adhkar, time: evening }
  - id: sabah
    en: Dua al-Sabah
    ur: دعائے صباح
    tradition: shia
    text: { format: mobi, table: sabah, directions: [86] }
  - id: morning-and-evening
    en: Dua for morning and evening
    ur: صبح و شام کی دعا
    tradition: shia
    text: { format: mobi, table: morneve }
    works: [sahifa]

afterPrayer:
  - id: after-prayer-adhkar
    en: Adhkar after each prayer
    ur: ہر نماز کے بعد کے اذکار
    tradition: sunni
    text: { format: dhikr, file: dhikr-after-salah }
  - id: taqibat-fajr
    en: Ta'qibat of Fajr
    ur: تعقیباتِ نمازِ فجر
    tradition: shia
    text: { format: companion, file: D2 }
  - id: taqibat-dhuhr
    en: Ta'qibat of Dhuhr
    ur: تعقیباتِ نمازِ ظہر
    tradition: shia
    text: { format: companion, file: D5 }
  - id: taqibat-asr
    en: Ta'qibat of Asr
    ur: تعقیباتِ نمازِ عصر
    tradition: shia
    text: { format: companion, file: D7 }
  - id: taqibat-isha
    en: Ta'qibat of Isha
    ur: تعقیباتِ نمازِ عشاء
    tradition: shia
    text: { format: companion, file: D10 }

quran:
  - id: quran-guidance
    en: 'For guidance: al-Fatiha'
    ur: 'ہدایت کے لیے: سورۃ الفاتحہ'
    tradition: general
    text: { format: quran, ayat: '1:1-7' }
  - id: quran-acceptance
    en: For deeds to be accepted
    ur: اعمال کی قبولیت کے لیے
    tradition: general
    text: { format: quran, ayat: '2:127-128' }
  - id: quran-both-worlds
    en: For good in both worlds
    ur: دنیا و آخرت کی بھلائی کے لیے
    tradition: general
    text: { format: quran, ayat: '2:201' }
  - id: quran-patience
    en: For patience
    ur: صبر کے لیے
    tradition: general
    text: { format: quran, ayat: '2:250' }
  - id: quran-pardon
    en: For pardon and a lighter burden
    ur: معافی اور آسانی کے لیے
    tradition: general
    text: { format: quran, ayat: '2:286' }
  - id: quran-steadfast-heart
    en: For a steadfast heart
    ur: دل کی استقامت کے لیے
    tradition: general
    text: { format: quran, ayat: '3:8-9' }
  - id: quran-children
    en: For good children
    ur: نیک اولاد کے لیے
    tradition: general
    text: { format: quran, ayat: '3:38' }
  - id: quran-good-end
    en: For a good end
    ur: نیک انجام کے لیے
    tradition: general
    text: { format: quran, ayat: '3:193-194' }
  - id: quran-adam
    en: The prayer of Adam
    ur: حضرت آدم کی دعا
    tradition: general
    text: { format: quran, ayat: '7:23' }
  - id: quran-ibrahim
    en: The prayer of Ibrahim
    ur: حضرت ابراہیم کی دعا
    tradition: general
    text: { format: quran, ayat: '14:40-41' }
  - id: quran-parents
    en: For parents
    ur: والدین کے لیے
    tradition: general
    text: { format: quran, ayat: '17:24' }
  - id: quran-cave
    en: The prayer of the People of the Cave
    ur: اصحابِ کہف کی دعا
    tradition: general
    text: { format: quran, ayat: '18:10' }
  - id: quran-musa
    en: The prayer of Musa
    ur: حضرت موسیٰ کی دعا
    tradition: general
    text: { format: quran, ayat: '20:25-28' }
  - id: quran-knowledge
    en: For knowledge
    ur: علم کے لیے
    tradition: general
    text: { format: quran, ayat: '20:114' }
  - id: quran-ayyub
    en: The prayer of Ayyub
    ur: حضرت ایوب کی دعا
    tradition: general
    text: { format: quran, ayat: '21:83' }
  - id: quran-yunus
    en: The prayer of Yunus
    ur: حضرت یونس کی دعا
    tradition: general
    text: { format: quran, ayat: '21:87' }
  - id: quran-refuge
    en: For refuge from devils
    ur: شیاطین سے پناہ کے لیے
    tradition: general
    text: { format: quran, ayat: '23:97-98' }
  - id: quran-mercy
    en: For forgiveness and mercy
    ur: مغفرت اور رحمت کے لیے
    tradition: general
    text: { format: quran, ayat: '23:118' }
  - id: quran-family
    en: For the family
    ur: اہل و عیال کے لیے
    tradition: general
    text: { format: quran, ayat: '25:74' }
  - id: quran-gratitude
    en: For gratitude
    ur: شکر کی توفیق کے لیے
    tradition: general
    text: { format: quran, ayat: '27:19' }
  - id: quran-need
    en: In need
    ur: حاجت کے وقت
    tradition: general
    text: { format: quran, ayat: '28:24' }
  - id: quran-believers
    en: For fellow believers
    ur: اہلِ ایمان کے لیے
    tradition: general
    text: { format: quran, ayat: '59:10' }

everyday:
  - id: waking
    en: On waking
    ur: بیدار ہونے پر
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 1 }
  - id: sleeping
    en: Before sleep
    ur: سونے سے پہلے
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 0 }
  - id: before-eating
    en: Before eating
    ur: کھانے سے پہلے
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 4 }
  - id: after-eating
    en: After eating
    ur: کھانے کے بعد
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 6 }
  - id: after-wudu
    en: After ablution
    ur: وضو کے بعد
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 10 }
  - id: after-azan
    en: After the azan
    ur: اذان کے بعد
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 36 }
  - id: entering-mosque
    en: On entering the mosque
    ur: مسجد میں داخل ہوتے وقت
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 7 }
  - id: leaving-mosque
    en: On leaving the mosque
    ur: مسجد سے نکلتے وقت
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 8 }
  - id: leaving-home
    en: On leaving home
    ur: گھر سے نکلتے وقت
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 14 }
  - id: travel
    en: For a journey
    ur: سفر کی دعا
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 16 }
  - id: sayyid-al-istighfar
    en: Sayyid al-Istighfar
    ur: سید الاستغفار
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 26 }
  - id: calamity
    en: In a calamity
    ur: مصیبت کے وقت
    tradition: sunni
    text: { format: dhikr, file: daily-dua, item: 28 }
