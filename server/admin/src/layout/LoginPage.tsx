import { Alert, Box, Button, Card, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type SubmitEvent, useState } from 'react';
import { useLogin } from 'react-admin';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../../domain/src/index.ts';
import { api, type RequestError } from '../api/client.ts';
import { Brand } from './Brand.tsx';

function describeError({ status, message }: RequestError, isCodeSent: boolean): string {
  if (status !== 400 && status !== 401) {
    return message;
  }
  return isCodeSent ? 'That code is wrong or has expired.' : 'Enter a valid email address.';
}

export function LoginPage() {
  const logIn = useLogin();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const submission = useMutation<void, RequestError>({
    async mutationFn() {
      if (isCodeSent) {
        await logIn({ email, code });
      } else {
        await api.POST('/auth/request', { body: { email } });
        setIsCodeSent(true);
      }
    },
  });

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    submission.mutate();
  }

  function handleRestart() {
    submission.reset();
    setCode('');
    setIsCodeSent(false);
  }

  return (
    <Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100vh', p: 2 }}>
      <Card sx={{ width: '100%', maxWidth: 400, p: 4 }}>
        <Stack component="form" spacing={2.5} onSubmit={handleSubmit}>
          <Brand />
          <Box>
            <Typography variant="h1">{isCodeSent ? 'Check your email' : 'Sign in'}</Typography>
            <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
              {isCodeSent
                ? `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}.`
                : 'We’ll email you a code. There is no password.'}
            </Typography>
          </Box>
          {isCodeSent ? (
            <TextField
              key="code"
              label="Code"
              value={code}
              onChange={event => setCode(extractSignInCode(event.target.value))}
              autoComplete="one-time-code"
              slotProps={{ htmlInput: { inputMode: 'numeric' } }}
              autoFocus
            />
          ) : (
            <TextField
              label="Email"
              type="email"
              value={email}
              onChange={event => setEmail(event.target.value)}
              autoComplete="email"
              autoFocus
            />
          )}
          {submission.error && (
            <Alert severity="error">{describeError(submission.error, isCodeSent)}</Alert>
          )}
          <Button type="submit" variant="contained" loading={submission.isPending}>
            {isCodeSent ? 'Sign in' : 'Send code'}
          </Button>
          {isCodeSent && <Button onClick={handleRestart}>Get a new code</Button>}
        </Stack>
      </Card>
    </Box>
  );
}
