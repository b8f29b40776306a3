// Hermes lacks these Intl APIs. Deleting them makes a test fail where a phone would.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'ListFormat');
Reflect.deleteProperty(Intl, 'DisplayNames');
Reflect.deleteProperty(Intl, 'supportedValuesOf');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
