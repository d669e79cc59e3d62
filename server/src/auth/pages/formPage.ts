import { isAPIError } from 'better-auth/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { networkOf } from '../../http/addresses';
import { spendTry } from '../../http/rateLimit';
import { PASSWORD_LENGTH } from '../credentials';
import { form, sendPage, type Field, type Page } from './layout';

type FieldErrors = Partial<Record<Field['name'], string>>;

export const EMAIL_FIELD: Field = { name: 'email', label: 'Email', autocomplete: 'username' };

export const NEW_PASSWORD_FIELD: Field = {
  name: 'password',
  label: 'Password',
  autocomplete: 'new-password',
  hint: `At least ${PASSWORD_LENGTH.min} characters.`,
};

/** Show the form again, with these errors beside their fields. */
export class WrongFields extends Error {
  constructor(readonly errors: FieldErrors) {
    super();
  }
}

/** For `catch`: turns one of better-auth's refusals into `ours`, and lets any other error pass. */
export const onRefusal = (code: string, ours: Error) => (error: unknown) => {
  throw isAPIError(error) && error.body?.code === code ? ours : error;
};

interface FormPage<Input, Visit> {
  path: string;
  fields: Field[];
  button: string;
  schema: z.ZodType<Input>;
  /** Checks the page's address, before the form is shown or read. */
  visit(request: FastifyRequest): Visit | Promise<Visit>;
  page(visit: Visit): Page;
  submit(input: Input, visit: Visit, reply: FastifyReply): Promise<unknown>;
}

/** The email is put back into the form. A password never is. */
const typedEmailSchema = z.object({ email: z.string() });

function inputOf<Input>(schema: z.ZodType<Input>, body: unknown) {
  const result = schema.safeParse(Object.assign({}, body));
  if (result.success) return result.data;
  const errors = result.error.issues.map(
    ({ path, message }) => [String(path[0]), message] as const,
  );
  throw new WrongFields(Object.fromEntries(errors));
}

export function addFormPage<Input, Visit>(
  app: FastifyInstance,
  db: Database,
  definition: FormPage<Input, Visit>,
) {
  const options = { config: { access: 'public' } } as const;

  function show(reply: FastifyReply, visit: Visit, errors: FieldErrors = {}) {
    const email = typedEmailSchema.safeParse(reply.request.body).data?.email;
    const fields = definition.fields.map((field) => ({
      ...field,
      value: field.name === 'email' ? email : undefined,
      error: errors[field.name],
    }));
    return sendPage(reply, { ...definition.page(visit), form: form(fields, definition.button) });
  }

  app.get(definition.path, options, async (request, reply) =>
    show(reply, await definition.visit(request)),
  );

  app.post(definition.path, options, async (request, reply) => {
    await spendTry(db, 'formsByNetwork', networkOf(request.ip));
    const visit = await definition.visit(request);
    try {
      return await definition.submit(inputOf(definition.schema, request.body), visit, reply);
    } catch (error) {
      if (error instanceof WrongFields) return show(reply.code(400), visit, error.errors);
      throw error;
    }
  });
}
