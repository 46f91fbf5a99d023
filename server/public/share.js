// The server writes fixed times in UTC, because only the browser knows the visitor's zone.
const { lang, dataset } = document.documentElement;
const formatter = new Intl.DateTimeFormat(lang, {
  ...JSON.parse(dataset.timeFormat),
  timeZoneName: 'short',
});

for (const element of document.querySelectorAll('[data-instant]')) {
  element.textContent = formatter.format(Date.parse(element.dataset.instant));
}
