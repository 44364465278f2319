import type { Language } from '../domain/types';

const FIELD_SUFFIXES = { hi: 'Hi', en: 'En' } as const;

/** The names for which `Source` has both a `<name>Hi` and a `<name>En` field. */
type BilingualName<Source, Key = keyof Source> = Key extends `${infer Name}Hi`
  ? `${Name}En` extends keyof Source
    ? Name
    : never
  : never;

type LocalizedValue<Source, Name extends string> = Source[`${Name}${'Hi' | 'En'}` & keyof Source];

/** `getLocalizedField(lesson, 'title', 'hi')` returns `lesson.titleHi`. */
export function getLocalizedField<Source, Name extends BilingualName<Source> & string>(
  source: Source,
  name: Name,
  language: Language,
): LocalizedValue<Source, Name> {
  const key = `${name}${FIELD_SUFFIXES[language]}` as keyof Source;
  return source[key] as LocalizedValue<Source, Name>;
}

export type Localize = <Source, Name extends BilingualName<Source> & string>(
  source: Source,
  name: Name,
) => LocalizedValue<Source, Name>;
