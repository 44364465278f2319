import { z } from 'zod';

export const STAGES = ['shishu', 'bal', 'kishor', 'tarun'] as const;
export const LANGUAGES = ['hi', 'en'] as const;
export const BANK_KINDS = ['booklet', 'contest'] as const;
export const TOPIC_IDS = [1, 2, 3, 4, 5, 6, 7, 8];

export type Stage = (typeof STAGES)[number];
export type Language = (typeof LANGUAGES)[number];
export type BankKind = (typeof BANK_KINDS)[number];

const MAX_TITLE_LENGTH = 40;
const UNLOCK_RULE_PATTERN =
  /^(level:(Jigyasu|Sadhak|Abhyasi|Gyani|Acharya)|streak:[1-9]\d*|first-(task|verse|contest)|topic:[1-8])$/;

const textSchema = z.string().trim().min(1, 'must not be empty');
const identifierSchema = z.string().regex(/^[a-z0-9-]+$/, 'must contain only a-z, 0-9 and -');
const topicIdSchema = z.int().min(1).max(TOPIC_IDS.length);
const localizedSchema = z.strictObject({ hi: textSchema, en: textSchema });
const titleSchema = textSchema.max(MAX_TITLE_LENGTH);

/** A field that is required in `stages` and refused in every other stage. */
function createStageField<Value>(
  schema: z.ZodType<Value>,
  stage: Stage,
  stages: Stage[],
): z.ZodOptional<z.ZodType<Value>> {
  const refusal = z.undefined(`is allowed only in ${stages.join(' and ')}`).optional();
  return (stages.includes(stage) ? schema : refusal) as z.ZodOptional<z.ZodType<Value>>;
}

function createQuestionSchema(stage: Stage) {
  const picture = createStageField(identifierSchema, stage, ['shishu']);
  return z
    .strictObject({
      key: identifierSchema,
      prompt: localizedSchema,
      options: z.array(localizedSchema.extend({ picture })).min(2).max(4),
      correctIndex: z.int().min(0),
      explanation: localizedSchema,
    })
    .refine(({ correctIndex, options }) => correctIndex < options.length, {
      path: ['correctIndex'],
      error: 'must be less than the number of options',
    });
}

export function createLessonSchema(stage: Stage) {
  const [minQuestionCount, maxQuestionCount] = stage === 'shishu' ? [3, 3] : [4, 5];
  return z.strictObject({
    topicId: topicIdSchema,
    order: z.int().min(1),
    published: z.boolean().default(true),
    title: z.strictObject({ hi: titleSchema, en: titleSchema }),
    pictureDescription: localizedSchema,
    story: localizedSchema,
    verse: z.strictObject({
      devanagari: textSchema,
      translit: textSchema,
      wordMeanings: z.array(localizedSchema.extend({ word: textSchema })).min(1),
      meaning: localizedSchema,
      source: localizedSchema,
      edition: textSchema,
      variantNote: z.string().optional(),
      context: createStageField(localizedSchema, stage, ['tarun']),
    }),
    reflection: createStageField(localizedSchema, stage, ['kishor', 'tarun']),
    practice: localizedSchema,
    homeTask: localizedSchema,
    questions: z.array(createQuestionSchema(stage)).min(minQuestionCount).max(maxQuestionCount),
  });
}

export const createBankSchema = (stage: Stage) =>
  z.array(createQuestionSchema(stage).safeExtend({ topicId: topicIdSchema }));

export const topicsSchema = z.array(
  z.strictObject({ id: topicIdSchema, name: localizedSchema, tagline: localizedSchema }),
);

export const cardsSchema = z.array(
  z.strictObject({
    id: identifierSchema,
    name: localizedSchema,
    description: localizedSchema,
    rarity: z.enum(['common', 'rare', 'epic']),
    unlockRule: z.string().regex(UNLOCK_RULE_PATTERN),
  }),
);

export type Question = z.infer<ReturnType<typeof createQuestionSchema>>;
export type LessonData = z.infer<ReturnType<typeof createLessonSchema>>;
export type BankData = z.infer<ReturnType<typeof createBankSchema>>;
export type Topic = z.infer<typeof topicsSchema>[number];
export type Card = z.infer<typeof cardsSchema>[number];
