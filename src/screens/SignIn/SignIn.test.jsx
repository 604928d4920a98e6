import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { responses, session } from '../../../dev/api-stub/data/auth';
import {
  renderScreen,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

describe('Welcome', () => {
  async function submitEmail(email, options = { responses }) {
    const environment = await renderScreen(WelcomeScreen, {
      isSignedIn: false,
      ...options,
    });
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    await userEvent.press(screen.getByText('Email me a code'));
    return environment;
  }

  async function continueWithApple(requestCredentials) {
    const identity = { providers: ['apple'], requestCredentials };
    const environment = await renderScreen(WelcomeScreen, {
      isSignedIn: false,
      responses,
      services: { identity },
    });
    await userEvent.press(screen.getByText('Continue with Apple'));
    return environment;
  }

  test('the email is trimmed and lowercased', async () => {
    const { onNavigate } = await submitEmail(' Maya@Example.com ');

    expect(onNavigate).toHaveBeenCalledWith('VerifyCode', {
      email: 'maya@example.com',
    });
  });

  test('an incomplete email shows an example', async () => {
    await submitEmail('maya@');

    expect(screen.getByText(/Enter your email/)).toBeVisible();
  });

  test('an unreachable server is reported', async () => {
    await submitEmail('maya@example.com', {
      responses: { 'POST /auth/code/request': replyWithNetworkError() },
    });

    expect(await screen.findByText(/can't reach Markwell/)).toBeVisible();
  });

  test("Apple's token, authorization code and nonce go to the server", async () => {
    const credentials = {
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    };

    const { api } = await continueWithApple(async () => credentials);

    expect(api.getRequests('POST /auth/oauth')[0].body).toEqual({
      provider: 'apple',
      ...credentials,
    });
  });

  test("cancelling the provider's sheet sends nothing", async () => {
    const { api } = await continueWithApple(async () => null);

    expect(api.getRequests('POST /auth/oauth')).toEqual([]);
  });

  test("the provider's failure suggests an emailed code", async () => {
    await continueWithApple(() => Promise.reject(new Error('SDK failure')));

    expect(await screen.findByText(/use an emailed code/)).toBeOnTheScreen();
  });
});

describe('the emailed code', () => {
  async function enterCode(reply) {
    const environment = await renderScreen(VerifyCodeScreen, {
      isSignedIn: false,
      params: { email: 'maya@example.com' },
      responses: { 'POST /auth/code/verify': reply },
    });
    await userEvent.paste(screen.getByLabelText('Sign-in code'), '482913');
    return environment;
  }

  test('a correct code stores the token in secure storage', async () => {
    const { services } = await enterCode(session);

    await waitFor(async () =>
      expect(await services.secureStorage.readSession()).toMatchObject({
        token: session.token,
      }),
    );
  });

  test('an incorrect code is cleared', async () => {
    await enterCode(replyWithError(422, 'code_incorrect'));
    await screen.findByText(/That code isn't right/);

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('the code is kept after a connection error', async () => {
    await enterCode(replyWithNetworkError());
    await screen.findByText(/can't reach Markwell/);

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
  });
});
