/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'جارٍ التحميل…',
  ready: { action: 'استدعاء النادل', hint: 'لمسة واحدة ونأتي إلى طاولتك.' },
  sending: 'جارٍ الاستدعاء…',
  called: 'النادل في الطريق إليك',
  alreadyCalled: 'سبق استدعاء النادل',
  attended: { title: 'تم استلام طلبك', detail: 'النادل قادم إلى طاولتك.' },
  requests: { prompt: 'هل نحضر لك شيئًا؟', check: 'الفاتورة', water: 'ماء', menu: 'قائمة الطعام' },
  notOpen: {
    title: 'هذه الطاولة غير مفتوحة',
    detail: 'يُرجى طلب المساعدة من أحد الموظفين.',
    hint: 'يتم تحديث هذه الصفحة تلقائيًا.',
  },
  unknownCode: {
    title: 'هذا الرمز غير صالح',
    detail: 'امسح الرمز على طاولتك مرة أخرى، أو اسأل أحد الموظفين.',
  },
  offline: {
    title: 'لا يوجد اتصال',
    detail: 'تحقق من شبكة الواي فاي أو بيانات الجوال.',
    action: 'إعادة المحاولة',
  },
  callFailed: 'لم يصل طلبك. تحقق من شبكة الواي فاي أو بيانات الجوال.',
  formatTable: (label) => `الطاولة ${label}`,
  formatLastCall: (time) => `تم الاستدعاء ${time}`,
  formatNextCall: (time) => `يمكنك الاستدعاء مجددًا ${time}.`,
};
