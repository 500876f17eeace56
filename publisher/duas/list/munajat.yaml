imamAli:
  - id: munajat-shabaniyya
    en: Munajat Sha'baniyya
    ur: مناجاتِ شعبانیہ
    tradition: shia
    text: { format: mobi, table: shabaniyah }
    works: [iqbal]
    occasions: [shaban, mid-shaban]
  - id: munajat-kufa
    en: Munajat in the mosque of Kufa
    ur: مسجدِ کوفہ کی مناجات
    tradition: shia
    text: { format: mobi, table: masjidkufa }
    occasions: [ali-wounded]

fifteen:
  - id: munajat-repenters
    en: Munajat of the repenters
    ur: مناجاتِ تائبین
    tradition: shia
    text: { format: mobi, table: taebeen }
    works: [bihar]
  - id: munajat-complainers
    en: Munajat of the complainers
    ur: مناجاتِ شاکین
    tradition: shia
    text: { format: mobi, table: shakeen }
    works: [bihar]
  - id: munajat-fearful
    en: Munajat of the fearful
    ur: مناجاتِ خائفین
    tradition: shia
    text: { format: mobi, table: khaifeen }
    works: [bihar]
  - id: munajat-hopeful
    en: Munajat of the hopeful
    ur: مناجاتِ راجین
    tradition: shia
    text: { format: mobi, table: rajeen }
    works: [bihar]
  - id: munajat-beseechers
    en: Munajat of the beseechers
    ur: مناجاتِ راغبین
    tradition: shia
    text: { format: mobi, table: raghebeen }
    works: [bihar]
  - id: munajat-thankful
    en: Munajat of the thankful
    ur: مناجاتِ شاکرین
    tradition: shia
    text: { format: mobi, table: shakereen }
    works: [bihar]
  - id: munajat-obedient
    en: Munajat of the obedient
    ur: مناجاتِ مطیعین
    tradition: shia
    text: { format: mobi, table: muteyeen }
    works: [bihar]
  - id: munajat-devotees
    en: Munajat of the devotees
    ur: مناجاتِ مریدین
    tradition: shia
    text: { format: mobi, table: mureedeen }
    works: [bihar]
  - id: munajat-lovers
    en: Munajat of the lovers
    ur: مناجاتِ محبین
    tradition: shia
    text: { format: mobi, table: muhibeen }
    works: [bihar]
  - id: munajat-mediation
    en: Munajat of those who seek mediation
    ur: مناجاتِ متوسلین
    tradition: shia
    text: { format: mobi, table: mutawassaleen }
    works: [bihar]
  - id: munajat-poor
    en: Munajat of the utterly poor
    ur: مناجاتِ مفتقرین
    tradition: shia
    text: { format: mobi, table: muftaqereen }
    works: [bihar]
  - id: munajat-knowers
    en: Munajat of the knowers
    ur: مناجاتِ عارفین
    tradition: shia
    text: { format: mobi, table: aarefeen }
    works: [bihar]
  - id: munajat-rememberers
    en: Munajat of the rememberers
    ur: مناجاتِ ذاکرین
    tradition: shia
    text: { format: mobi, table: zakereen }
    works: [bihar]
  - id: munajat-holding-fast
    en: Munajat of those who hold fast
    ur: مناجاتِ معتصمین
    tradition: shia
    text: { format: mobi, table: mutasemeen }
    works: [bihar]
  - id: munajat-abstainers
    en: Munajat of the abstainers
    ur: مناجاتِ زاہدین
    tradition: shia
    text: { format: mobi, table: zahedeen }
    works: [bihar]
