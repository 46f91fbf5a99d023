import { useState } from 'react';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../../domain/src';
import { getErrorCode, readData, useApi } from '../../../api';
import { useServices } from '../../../services';
import { startSession } from '../../../store/session';
import { useAccountRequest } from './useAccountRequest';

type CodeProblem = 'incomplete' | 'rejected' | 'notInClipboard';

/** The state of the code field. A complete code is verified without a tap. */
export function useCodeEntry(email: string, onSignedIn: () => void) {
  const services = useServices();
  const api = useApi();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<CodeProblem>();

  function clearCode(reason?: CodeProblem) {
    setCode('');
    setProblem(reason);
  }

  const verification = useAccountRequest(async (completeCode: string) => {
    try {
      const body = { email, code: completeCode };
      const { token } = await readData(api.POST('/auth/verify', { body }));
      await startSession(services, token);
      onSignedIn();
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_code') {
        throw error;
      }
      clearCode('rejected');
    }
  });

  function changeCode(text: string) {
    if (verification.isRunning) {
      return;
    }
    const digits = extractSignInCode(text);
    setCode(digits);
    setProblem(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      void verification.run(digits);
    }
  }

  async function pasteCode() {
    const digits = extractSignInCode(await services.clipboard.readText());
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      changeCode(digits);
    } else {
      setProblem('notInClipboard');
    }
  }

  return {
    code,
    problem,
    requestError: verification.error,
    isVerifying: verification.isRunning,
    changeCode,
    pasteCode,
    reset: () => clearCode(),
    submit: () =>
      code.length === SIGN_IN_CODE_LENGTH ? verification.run(code) : setProblem('incomplete'),
  };
}
