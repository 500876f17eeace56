weekday:
  - id: sunday
    en: Dua for Sunday
    ur: اتوار کی دعا
    tradition: shia
    text: { format: mobi, table: sunday }
    works: [sahifaAppendix]
    weekday: 0
  - id: monday
    en: Dua for Monday
    ur: پیر کی دعا
    tradition: shia
    text: { format: companion, file: M1 }
    works: [sahifaAppendix]
    weekday: 1
  - id: tuesday
    en: Dua for Tuesday
    ur: منگل کی دعا
    tradition: shia
    text: { format: mobi, table: tuesday }
    works: [sahifaAppendix]
    weekday: 2
  - id: wednesday
    en: Dua for Wednesday
    ur: بدھ کی دعا
    tradition: shia
    text: { format: mobi, table: wednesday }
    works: [sahifaAppendix]
    weekday: 3
  - id: thursday
    en: Dua for Thursday
    ur: جمعرات کی دعا
    tradition: shia
    text: { format: mobi, table: thursday }
    works: [sahifaAppendix]
    weekday: 4
  - id: friday
    en: Dua for Friday
    ur: جمعے کی دعا
    tradition: shia
    text: { format: mobi, table: friday }
    works: [sahifaAppendix]
    weekday: 5
  - id: saturday
    en: Dua for Saturday
    ur: ہفتے کی دعا
    tradition: shia
    text: { format: mobi, table: saturday }
    works: [sahifaAppendix]
    weekday: 6
