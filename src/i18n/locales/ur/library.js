export default {
  'library.anyTradition': 'سب',
  'library.empty': 'اس کتب خانے میں ابھی کوئی کتاب نہیں۔',
  'library.noMatch': 'کوئی کتاب نہیں ملی۔ عنوان یا نام کا کچھ حصہ لکھ کر دیکھیں۔',
  'library.noneHere': 'اس شعبے اور مسلک میں کچھ نہیں ملا۔',
  'library.onlyDownloaded':
    'یہ آپ کی ڈاؤن لوڈ شدہ کتابیں ہیں۔ پورا کتب خانہ دیکھنے کے لیے انٹرنیٹ سے جڑیں۔',
  'library.partlyDownloaded': '{total} میں سے {stored} ڈاؤن لوڈ شدہ',
  'library.search': 'عنوان، مصنف یا مسلک تلاش کریں',
  'library.section.all': 'سب',
  'library.section.hadith': 'حدیث',
  'library.section.history': 'تاریخ و سیرت',
  'library.section.rijal': 'رجال',
  'library.section.tafseer': 'تفسیر',
  'library.showAll': '{count} دیگر کتابیں دکھائیں',
  'library.showAll.one': '1 اور کتاب دکھائیں',
  'library.tradition': 'مسلک',
};
