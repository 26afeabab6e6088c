export type RefusalDetails = Record<string, string | number>;

/** User text by reason code. A function receives the refusal's details. */
export type RefusalMessages = Record<
  string,
  string | ((details: RefusalDetails) => string)
>;
