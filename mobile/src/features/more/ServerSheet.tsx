import { zodResolver } from '@hookform/resolvers/zod';
import type { MarketError } from '@stock-research/market/marketData';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { defaultBackendAddress, marketAt } from '@/services/marketAddress';
import { backendAddress } from '@/store/preferences';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { addressRule } from './serverAddress';
import { t } from './strings';

const formSchema = z.object({ address: addressRule });

interface TestResult {
  kind: 'success' | 'error';
  message: string;
}

/** A try of what was typed, which a further keystroke or closing the sheet calls off. */
interface Attempt {
  typed: string;
  purpose: 'test' | 'save';
  stop: AbortController;
  result?: TestResult;
}

async function testConnection(address: string, signal: AbortSignal): Promise<TestResult> {
  if (!address) return { kind: 'error', message: t('noDefault') };
  try {
    const { sample } = await marketAt(address).info({}, signal);
    return { kind: 'success', message: t(sample ? 'connectedToSample' : 'connected') };
  } catch (error) {
    return {
      kind: 'error',
      message: t('tried', { address, cause: describeMarketError(error as MarketError) }),
    };
  }
}

export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: backendAddress.get() },
  });
  const { isDirty } = useFormState({ control });
  const typed = useWatch({ control, name: 'address' });
  const [latest, setLatest] = useState<Attempt | null>(null);
  if (latest && latest.typed !== typed) setLatest(null);
  useEffect(() => () => latest?.stop.abort(), [latest]);
  const isBusy = (purpose: Attempt['purpose']): boolean => latest?.purpose === purpose && !latest.result;

  // A new address ends the saved prices, so only one that answers is taken.
  const attempt = (purpose: Attempt['purpose']): (() => Promise<void>) =>
    handleSubmit(async ({ address }) => {
      const started = { typed, purpose, stop: new AbortController() };
      setLatest(started);
      const result = await testConnection(address || defaultBackendAddress, started.stop.signal);
      if (started.stop.signal.aborted) return;
      if (purpose === 'test' || result.kind === 'error') return setLatest({ ...started, result });
      const saved = backendAddress.set(address);
      showToast({ message: t(saved ? 'addressSaved' : 'addressNotSaved'), important: !saved });
      onClose();
    });
  return (
    <Sheet
      title={t('server')}
      onClose={onClose}
      dirty={isDirty}
      footer={<Button label={t('save')} busy={isBusy('save')} onPress={attempt('save')} />}
    >
      <TextField
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        placeholder={defaultBackendAddress || t('addressExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => attempt('save')()}
      />
      <Button
        variant="outline"
        icon="plug"
        label={t('test')}
        busy={isBusy('test')}
        onPress={attempt('test')}
      />
      {latest?.result && (
        <Notice {...latest.result} title={latest.purpose === 'save' ? t('addressKept') : undefined} />
      )}
    </Sheet>
  );
}
