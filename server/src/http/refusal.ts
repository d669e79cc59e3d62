/** An expected "no". Its reason is shown to the user, so it never holds a name or a weight. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    reason: string,
  ) {
    super(reason);
  }
}

export const invalid = (reason: string) => new Refusal(400, 'invalid', reason);
export const forbidden = (reason: string) => new Refusal(403, 'forbidden', reason);
export const conflict = (code: string, reason: string) => new Refusal(409, code, reason);

/** Also the answer for anything private, so that a stranger cannot tell that it exists. */
export const notFound = (thing: string) =>
  new Refusal(404, 'notFound', `That ${thing} was not found.`);
