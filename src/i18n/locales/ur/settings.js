export default {
  'credits.about':
    'کتابیں، قرآن، دعائیں اور ان کے تراجم ذیل کے مآخذ سے بغیر تبدیلی لیے گئے ہیں۔ ایپ کا اپنا کوڈ MIT لائسنس کے تحت ہے۔ اردو انٹرفیس کا ترجمہ ماڈل نے کیا ہے۔',
  'credits.app': 'فونٹ، ڈیٹا اور سافٹ ویئر',
  'credits.books': 'کتابیں',
  'credits.texts': 'قرآن، دعائیں اور تقویم',
  'credits.title': 'مآخذ اور لائسنس',
  'credits.voices': 'اذان کی آوازیں',
  'settings.about': 'ایپ کے بارے میں',
  'settings.clear': 'ڈیٹا صاف کریں',
  'settings.clearFailed': 'کچھ ڈیٹا حذف نہیں ہو سکا۔ دوبارہ کوشش کریں۔',
  'settings.clearMessage':
    'اس سے ڈاؤن لوڈ شدہ کتابیں، آپ کی شامل کردہ پی ڈی ایف فائلیں (جو دوبارہ ڈاؤن لوڈ نہیں ہو سکتیں)، بک مارکس اور نوٹس، مطالعے کے مقامات، پسندیدہ دعائیں، تسبیحات، مقام، ترتیبات اور آنے والی اطلاعات حذف ہو جائیں گی۔ یہ عمل واپس نہیں ہو سکتا۔',
  'settings.clearTitle': 'سارا ڈیٹا صاف کر دیں؟',
  'settings.cleared': 'سارا ڈیٹا صاف ہو گیا',
  'settings.data': 'کتابیں اور ڈیٹا',
  'settings.exportFirst': 'پہلے بک مارکس برآمد کریں',
  'settings.notSet': 'طے نہیں',
  'settings.prayer': 'اوقاتِ نماز',
  'settings.privacy': 'رازداری',
  'settings.privacyDetail':
    'نہ اکاؤنٹ، نہ اشتہار، نہ نگرانی۔ آپ کا محلِ وقوع اس آلے سے باہر نہیں جاتا۔',
  'settings.theme': 'تھیم',
  'settings.translationLang': 'ترجمے کی زبان',
  'settings.uiLang': 'ایپ کی زبان',
};
