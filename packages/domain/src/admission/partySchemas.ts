import {z} from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PARTY_SIZE,
  nameSchema,
  phoneSchema,
  type Answers,
  type Event,
  type Party,
} from '../model';
import {answersSchema, findAnswerIssues} from '../questions';

const PARTY_SIZE_MESSAGE = `Choose a party size from 1 to ${MAX_PARTY_SIZE}`;

export const partySizeSchema = z
  .int(PARTY_SIZE_MESSAGE)
  .min(1, PARTY_SIZE_MESSAGE)
  .max(MAX_PARTY_SIZE, PARTY_SIZE_MESSAGE);

/** An empty string is an unnamed companion; it keeps later names aligned with their answers. */
const companionNamesSchema = z
  .array(createTextSchema(MAX_NAME_LENGTH))
  .max(MAX_PARTY_SIZE - 1);

/** What a reply can change. */
export const partyDetailsSchema = z.object({
  partySize: partySizeSchema,
  companionNames: companionNamesSchema,
  answers: answersSchema,
});

export type PartyDetails = z.output<typeof partyDetailsSchema>;

const partyDefaults = {
  phone: createOptionalSchema(phoneSchema).default(null),
  partySize: partySizeSchema.default(1),
  companionNames: companionNamesSchema.default([]),
  answers: answersSchema.default({}),
};

export const registrationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  ...partyDefaults,
});

/** The host's guest editor. Only the name must have a value. */
export const guestDetailsSchema = partyDetailsSchema.extend({
  name: nameSchema,
  email: createOptionalSchema(emailSchema),
  phone: createOptionalSchema(phoneSchema),
  categoryId: idSchema.nullable(),
  note: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
});

export const newGuestSchema = guestDetailsSchema.extend({
  ...partyDefaults,
  email: guestDetailsSchema.shape.email.default(null),
  categoryId: guestDetailsSchema.shape.categoryId.default(null),
  note: guestDetailsSchema.shape.note.default(null),
});

/**
 * `partyDetailsSchema` with an event's rules. A missing or invalid answer is an issue at
 * `['answers', questionId, personIndex]`.
 */
export function createPartyDetailsSchema(
  {questions, maxPartySize}: Pick<Event, 'questions' | 'maxPartySize'>,
  options: {isHost?: boolean; storedAnswers?: Answers} = {},
) {
  return partyDetailsSchema
    .extend({
      partySize: partySizeSchema.max(
        maxPartySize,
        `Choose a party size of at most ${maxPartySize}`,
      ),
      companionNames: partyDefaults.companionNames,
      answers: partyDefaults.answers,
    })
    .superRefine((party, context) => {
      for (const {questionId, personIndex, message} of findAnswerIssues(
        questions,
        party,
        options,
      )) {
        context.addIssue({
          code: 'custom',
          path: ['answers', questionId, personIndex],
          message,
        });
      }
    });
}

type RegistrationRules = Pick<Event, 'questions' | 'maxPartySize'>;

function buildRegistrationSchema(event: RegistrationRules) {
  const {name, email, phone} = registrationSchema.shape;
  return createPartyDetailsSchema(event).safeExtend({name, email, phone});
}

// Building a schema costs far more than a parse, and the requests of a rush share one event object.
const registrationSchemas = new WeakMap<
  RegistrationRules,
  ReturnType<typeof buildRegistrationSchema>
>();

/** The registration form of `event`, on the web and in the app. */
export function createRegistrationSchema(event: RegistrationRules) {
  const schema =
    registrationSchemas.get(event) ?? buildRegistrationSchema(event);
  registrationSchemas.set(event, schema);
  return schema;
}

/** Drops the names beyond the party's size, and trailing empty ones. */
export function trimCompanionNames({
  partySize,
  companionNames,
}: Pick<Party, 'partySize' | 'companionNames'>): string[] {
  const names = companionNames.slice(0, partySize - 1);
  while (names.at(-1) === '') {
    names.pop();
  }
  return names;
}
