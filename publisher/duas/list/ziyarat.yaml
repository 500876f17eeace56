ziyarat:
  - id: ziyarat-ashura
    en: Ziyarat Ashura
    ur: زیارتِ عاشورا
    tradition: shia
    text: { format: mobi, table: ashura, directions: [55] }
    works: [kamil, misbah]
    occasions: [tasua, ashura]
  - id: ziyarat-warith
    en: Ziyarat Warith
    ur: زیارتِ وارث
    tradition: shia
    text: { format: mobi, table: warisa }
    works: [misbah]
    occasions: [ashura, husayn-birth, arafah]
  - id: ziyarat-aminullah
    en: Ziyarat Aminullah
    ur: زیارتِ امین اللہ
    tradition: shia
    text: { format: mobi, table: ameenallah }
    works: [kamil, misbah]
    occasions: [ali-birth, ali-death, ghadir, mabath]
  - id: ziyarat-jamia
    en: Ziyarat Jami'a Kabira
    ur: زیارتِ جامعہ کبیرہ
    tradition: shia
    text: { format: mobi, table: jamiakabeer, directed: [4, 5, 6, 314] }
    works: [faqih, uyun]
    occasions: [hadi-birth, hadi-death, mubahala]
  - id: ziyarat-al-yasin
    en: Ziyarat Al Yasin
    ur: زیارتِ آلِ یٰسین
    tradition: shia
    text: { format: mobi, table: yaseen }
    works: [ihtijaj]
    occasions: [mahdi-birth]
  - id: ziyarat-arbaeen
    en: Ziyarat Arbaeen
    ur: زیارتِ اربعین
    tradition: shia
    text: { format: mobi, table: arbaeen }
    works: [misbah]
    occasions: [arbaeen]
  - id: ziyarat-abbas
    en: Ziyarat of Abbas ibn Ali
    ur: زیارتِ حضرت عباس
    tradition: shia
    text: { format: mobi, table: abbas, directions: [29] }
    occasions: [tasua, abbas-birth]

weekdayZiyarat:
  - id: ziyarat-prophet
    en: Ziyarat of the Prophet (Saturday)
    ur: زیارتِ رسولِ اکرم (ہفتہ)
    tradition: shia
    text: { format: mobi, table: prophet }
    works: [jamal]
    occasions: [prophet-birth, prophet-death]
  - id: ziyarat-ali
    en: Ziyarat of Imam Ali (Sunday)
    ur: زیارتِ امام علی (اتوار)
    tradition: shia
    text: { format: mobi, table: imamali }
    works: [jamal]
    occasions: [ali-birth, ali-death]
  - id: ziyarat-fatima
    en: Ziyarat of Lady Fatima (Sunday)
    ur: زیارتِ حضرت فاطمہ (اتوار)
    tradition: shia
    text: { format: mobi, table: fatimasunday }
    works: [jamal]
    occasions: [fatima-birth, fatima-death]
  - id: ziyarat-hasan
    en: Ziyarat of Imam Hasan (Monday)
    ur: زیارتِ امام حسن (پیر)
    tradition: shia
    text: { format: mobi, table: imamhasan }
    works: [jamal]
    occasions: [hasan-birth, hasan-death]
  - id: ziyarat-husayn
    en: Ziyarat of Imam Husayn (Monday)
    ur: زیارتِ امام حسین (پیر)
    tradition: shia
    text: { format: mobi, table: imamhusainmonday }
    works: [jamal]
    occasions: [husayn-birth]
  - id: ziyarat-baqi
    en: Ziyarat of Imams Zayn al-Abidin, al-Baqir and al-Sadiq (Tuesday)
    ur: زیارتِ امام زین العابدین، امام باقر اور امام صادق (منگل)
    tradition: shia
    text: { format: mobi, table: baqeeh }
    works: [jamal]
    occasions: [sajjad-birth, sajjad-death, baqir-birth, baqir-death, sadiq-birth, sadiq-death]
  - id: ziyarat-four-imams
    en: Ziyarat of Imams al-Kazim, al-Rida, al-Jawad and al-Hadi (Wednesday)
    ur: زیارتِ امام کاظم، امام رضا، امام جواد اور امام ہادی (بدھ)
    tradition: shia
    text: { format: mobi, table: wednesdayziyarat }
    works: [jamal]
    occasions:
      [
        kazim-birth,
        kazim-death,
        rida-birth,
        rida-death,
        jawad-birth,
        jawad-death,
        hadi-birth,
        hadi-death,
      ]
  - id: ziyarat-askari
    en: Ziyarat of Imam al-Askari (Thursday)
    ur: زیارتِ امام حسن عسکری (جمعرات)
    tradition: shia
    text: { format: mobi, table: imamaskari }
    works: [jamal]
    occasions: [askari-birth, askari-death]
  - id: ziyarat-mahdi
    en: Ziyarat of Imam al-Mahdi (Friday)
    ur: زیارتِ امام مہدی (جمعہ)
    tradition: shia
    text: { format: companion, file: J3 }
    works: [jamal]
    occasions: [mahdi-birth]
