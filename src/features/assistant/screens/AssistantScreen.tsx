import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_LENGTH } from '../../../../domain/src';
import { refreshAccount, useIsAccountFetching } from '../../../api';
import { LoadFailure } from '../../../components/content';
import { Screen, Section, Skeleton, SkeletonRows, StackHeader } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useAccount, useIsSignedIn } from '../../../store/session';
import { SignInPrompt } from '../../account';
import { useChat } from '../hooks/useChat';
import { AssistantView } from './AssistantScreen.view';

function ChatScreen({
  accountId,
  navigation,
  route,
}: ScreenProps<'Assistant'> & { accountId: string }) {
  const chat = useChat(accountId);
  // A link that repeats the parameter gives an array.
  const question = route.params?.question?.toString().trim().slice(0, MAX_QUESTION_LENGTH);

  useEffect(() => {
    if (question && chat.isLoaded) {
      navigation.setParams({ question: undefined });
      if (chat.canAsk) {
        chat.askQuestion(question);
      } else {
        chat.chatStore.setState({ draft: question });
      }
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Each question is asked once.
  }, [question, chat.isLoaded]);

  return <AssistantView chat={chat} />;
}

/** The history is stored per account, so the chat waits for the first GET /account. */
function AccountPlaceholder() {
  const services = useServices();
  const isOnline = useIsOnline();
  return useIsAccountFetching() ? (
    <Skeleton>
      <Section>
        <SkeletonRows rowCount={4} tileSize={36} />
      </Section>
    </Skeleton>
  ) : (
    <LoadFailure
      failure={isOnline ? 'error' : 'offline'}
      onRetry={() => refreshAccount(services)}
    />
  );
}

export function AssistantScreen(props: ScreenProps<'Assistant'>) {
  const { t } = useTranslation('assistant');
  const account = useAccount();
  const isSignedIn = useIsSignedIn();
  if (account) {
    return <ChatScreen key={account.id} {...props} accountId={account.id} />;
  }
  return (
    <Screen isPlain header={<StackHeader title={t('title')} />}>
      {isSignedIn ? (
        <AccountPlaceholder />
      ) : (
        <SignInPrompt
          icon={MessageCircleQuestionMark}
          title={t('signIn.title')}
          message={t('signIn.message')}
        />
      )}
    </Screen>
  );
}
