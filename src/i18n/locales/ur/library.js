export default {
  'library.anyTradition': 'سب',
  'library.empty': 'اس کتب خانے میں ابھی کوئی کتاب نہیں۔',
  'library.noneHere': 'اس شعبے اور مسلک میں کچھ نہیں ملا۔',
  'library.ofTradition': 'تمام {tradition} کتابیں',
  'library.onlyDownloaded':
    'یہ آپ کی ڈاؤن لوڈ شدہ کتابیں ہیں۔ پورا کتب خانہ دیکھنے کے لیے انٹرنیٹ سے جڑیں۔',
  'library.partlyDownloaded': '{total} میں سے {stored} ڈاؤن لوڈ شدہ',
  'library.search': 'عنوان، عبارت یا حوالہ',
  'library.section.all': 'سب',
  'library.section.hadith': 'حدیث',
  'library.section.history': 'تاریخ و سیرت',
  'library.section.rijal': 'رجال',
  'library.section.tafseer': 'تفسیر',
  'library.sectionOfTradition': '{section} ({tradition})',
  'library.showAll': '{count} دیگر کتابیں دکھائیں',
  'library.showAll.one': '1 اور کتاب دکھائیں',
  'library.tradition': 'مسلک',
};
