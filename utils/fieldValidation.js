import { LIMITS } from '../constants/limits';
import { parseInteger, trimInput } from './numbers';

// Each validator returns `{ value }` or `{ error: { code, max } }`; `code` is a key under "validation" in ar.json.

export function validateText(input, maxLength) {
  const value = trimInput(input);
  if (value === '') return { error: { code: 'required' } };
  if (value.length > maxLength) return { error: { code: 'tooLong', max: maxLength } };
  return { value };
}

export function validateRepeatCount(input) {
  const value = parseInteger(input, 1, LIMITS.repeatCount);
  return value === null ? { error: { code: 'outOfRange', max: LIMITS.repeatCount } } : { value };
}
