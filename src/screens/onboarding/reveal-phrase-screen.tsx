import {useState} from 'react';

import {BackupRules} from '@app/components/onboarding/backup-rules';
import {PhraseDisplay} from '@app/components/onboarding/phrase-display';
import {StepHero} from '@app/components/onboarding/step-hero';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import type {Wallet} from '@app/core/keys/wallet';
import {useAuthentication} from '@app/hooks/use-authentication';
import {useCaptureProtection} from '@app/hooks/use-capture-protection';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {UnmountOnLock} from '@app/screens/lock/unmount-on-lock';

interface RevealPhraseStepsProps {
  wallet: Wallet;
  onExit: () => void;
}

function RevealPhraseSteps({
  wallet: {id, name, wordCount},
  onExit,
}: RevealPhraseStepsProps) {
  const {wallets} = useStores();
  const {authenticateUser} = useAuthentication();
  const {wasCaptured} = useCaptureProtection();
  const [mnemonic, setMnemonic] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const header = (
    <Header title={t('onboarding.reveal.header')} onBack={onExit} />
  );

  async function revealPhrase() {
    setHasFailed(false);
    const authorization = await authenticateUser({
      reason: t('onboarding.reveal.reason', {name}),
      isPasscodeRequired: true,
    });
    if (authorization !== null) {
      await wallets
        .revealMnemonic(id, authorization)
        .then(setMnemonic, () => setHasFailed(true));
    }
  }

  if (mnemonic !== null) {
    return (
      <Screen
        key="phrase"
        header={header}
        footer={<Button label={t('common.done')} onPress={onExit} />}>
        <PhraseDisplay
          title={name}
          mnemonic={mnemonic}
          wasCaptured={wasCaptured}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key="warning"
      header={header}
      footer={
        <>
          {hasFailed && (
            <Notice tone="error" text={t('onboarding.reveal.failed')} />
          )}
          <Button label={t('onboarding.backup.show')} onPress={revealPhrase} />
        </>
      }>
      <StepHero
        illustrationName="backup"
        title={t('onboarding.reveal.title')}
        description={t('onboarding.reveal.description', {name, wordCount})}
      />
      <BackupRules />
    </Screen>
  );
}

export function RevealPhraseScreen({
  navigation,
  route,
}: RootScreenProps<'RevealPhrase'>) {
  const {wallets} = useStores();
  const [wallet] = useState(() => wallets.findWallet(route.params.walletId));
  if (wallet === null) {
    throw new Error(`walletId ${route.params.walletId} does not exist`);
  }
  return (
    <UnmountOnLock>
      <RevealPhraseSteps wallet={wallet} onExit={() => navigation.goBack()} />
    </UnmountOnLock>
  );
}
