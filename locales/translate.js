import { ar as getPluralCategory } from 'make-plural/cardinals';
import strings from './ar.json';

/**
 * Returns the string at the dotted `key` of ar.json with each {name} replaced from `params`.
 * If the entry is an object of plural forms, `params.count` selects one.
 */
export function translate(key, params = {}) {
  const entry = key.split('.').reduce((node, part) => node?.[part], strings);
  const template =
    typeof entry === 'object' ? (entry[getPluralCategory(params.count)] ?? entry.other) : entry;
  if (typeof template !== 'string') throw new Error(`ar.json has no string for key "${key}"`);
  return template.replace(/\{(\w+)\}/g, (placeholder, name) => params[name]);
}
