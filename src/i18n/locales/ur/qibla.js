export default {
  'qibla.accuracy.high': 'درستی: زیادہ',
  'qibla.accuracy.low': 'درستی: کم',
  'qibla.accuracy.medium': 'درستی: درمیانی',
  'qibla.atKaaba':
    'آپ کا مقام مسجد الحرام میں ہے، جہاں قطب نما کام نہیں دیتا۔ خود کعبے کی طرف رخ کریں۔',
  'qibla.bearing': 'حقیقی شمال سے',
  'qibla.calibrate': 'درست کریں',
  'qibla.calibration': 'قطب نما درست کریں',
  'qibla.calibration.how':
    'دھات اور مقناطیس سے دور ہو جائیں، پھر فون کو چند بار انگریزی ہندسے 8 کی شکل میں گھمائیں۔',
  'qibla.distance': 'مکہ تک',
  'qibla.facing': 'آپ قبلہ رخ ہیں',
  'qibla.hint': 'فون کو ہموار رکھیں، دھات اور مقناطیس سے دور۔',
  'qibla.needsPlace': 'قبلہ جاننے کے لیے اپنا مقام چنیں',
  'qibla.noCompass':
    'اس آلے میں قطب نما نہیں۔ حقیقی شمال کی طرف رخ کریں، پھر اوپر دیے گئے زاویے کے برابر دائیں گھومیں۔',
  'qibla.title': 'قبلہ',
  'qibla.turnLeft': 'بائیں مڑیں',
  'qibla.turnRight': 'دائیں مڑیں',
};
