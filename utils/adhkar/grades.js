const AL_ALBANI = 'الألباني';
const WEAK_OR_WORSE = /ضعيف|منكر|شاذ|موضوع/;

/** The first citation is the narration on which an entry rests; later ones are other views or wordings. */
export function isWeakToAlbani({ hadith }) {
  const basis = hadith?.[0];
  return basis?.grader === AL_ALBANI && WEAK_OR_WORSE.test(basis.grade);
}
