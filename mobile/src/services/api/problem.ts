import { i18n } from '@/lib/i18n';

type Kind = 'unreachable' | 'signedOut' | 'refused';

/** Every way a call can fail. Its message is fit to show. */
export class ApiProblem extends Error {
  private constructor(
    readonly kind: Kind,
    message: string,
    readonly status: number | null = null,
    readonly code: string | null = null,
  ) {
    super(message);
  }

  static unreachable = () => new ApiProblem('unreachable', i18n.t('common.unreachable'));
  static signedOut = () => new ApiProblem('signedOut', i18n.t('common.signedOut'), 401);

  /** Only our server's own 4xx is a refusal: a proxy or a Wi-Fi login page may answer anything. */
  static fromAnswer(status: number, body: Partial<Record<'code' | 'reason', string>> | undefined) {
    const { code, reason } = body ?? {};
    const isRefusal = code !== undefined && status < 500 && status !== 408 && status !== 429;
    const message = reason ?? i18n.t('common.serverFault');
    return new ApiProblem(isRefusal ? 'refused' : 'unreachable', message, status, code);
  }
}

/** The server said no, so the same call will fail again. Any other failure is worth a retry. */
export const isRefusal = (error: unknown): error is ApiProblem =>
  error instanceof ApiProblem && error.kind === 'refused';

export const reasonOf = (error: unknown) =>
  error instanceof ApiProblem ? error.message : i18n.t('common.unexpected');
