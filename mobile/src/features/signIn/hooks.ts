import { useMutation, useQuery } from '@tanstack/react-query';
import { beginSession } from '@/services/auth/session';
import { visitSignInPage } from '@/services/auth/signInPage';
import { fetchPersonas } from './api';

export const usePersonas = () => useQuery({ queryKey: ['personas'], queryFn: fetchPersonas });

/** Signs in through the server's page, or in the demo with a persona's token. */
export const useSigningIn = () =>
  useMutation({
    meta: { showsOwnError: true },
    async mutationFn(personaToken: string | null) {
      const tokens = personaToken ? { accessToken: personaToken } : await visitSignInPage();
      if (tokens) await beginSession(tokens, personaToken !== null);
    },
  });
