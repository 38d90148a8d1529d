// Hermes has no more of Intl than this, so nothing may lean on the rest of Node's.
const IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']

for (const name of Object.getOwnPropertyNames(Intl).filter((each) => !IN_HERMES.includes(each))) {
  delete Intl[name]
}
