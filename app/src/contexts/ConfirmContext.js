import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../components/common/AppButton';
import { AppText } from '../components/common/AppText';
import { Sheet } from '../components/layout/Sheet';

const ConfirmContext = createContext(null);

const ConfirmSheet = ({ question, onAnswer }) => {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = question;
  const footer = (
    <>
      <AppButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <AppButton label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={() => onAnswer(false)}>
      <AppText variant="input" colour="secondary">
        {message}
      </AppText>
    </Sheet>
  );
};

export const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);
  const askConfirmation = useCallback(
    (question) => new Promise((resolve) => setRequest({ question, resolve })),
    [],
  );

  const handleAnswer = (isConfirmed) => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      {request && <ConfirmSheet question={request.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
};

/**
 * Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves to whether the user confirmed.
 */
export const useConfirm = () => useContext(ConfirmContext);
