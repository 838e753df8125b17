import { zodResolver } from '@hookform/resolvers/zod';
import { createHttpClient } from '@stock-research/market/httpClient';
import type { MarketError } from '@stock-research/market/marketData';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { defaultBackendAddress } from '@/services/marketAddress';
import { backendAddress } from '@/store/preferences';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { t } from './strings';

/** No user name or password, query or fragment: any of them would ride along on every request. */
const PLAIN_ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

const formSchema = z.object({
  address: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || (PLAIN_ADDRESS.test(text) && z.url().safeParse(text).success),
      t('notAnAddress'),
    )
    .transform((text) => text.replace(/(\/v1)?\/*$/, '')),
});

interface TestResult {
  kind: 'success' | 'error';
  message: string;
}

async function testConnection(address: string): Promise<TestResult> {
  if (!address) return { kind: 'error', message: t('noDefault') };
  try {
    const { sample } = await createHttpClient({ address }).info({});
    return { kind: 'success', message: t(sample ? 'connectedToSample' : 'connected') };
  } catch (error) {
    return { kind: 'error', message: describeMarketError(error as MarketError) };
  }
}

export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: backendAddress.get() },
  });
  const { isDirty } = useFormState({ control });
  const typed = useWatch({ control, name: 'address' });
  const [latest, setLatest] = useState<{ typed: string; result?: TestResult } | null>(null);
  const shown = latest?.typed === typed ? latest : null;

  const test = handleSubmit(async ({ address }) => {
    const started = { typed };
    setLatest(started);
    const result = await testConnection(address || defaultBackendAddress);
    setLatest((current) => (current === started ? { typed, result } : current));
  });
  const save = handleSubmit(({ address }) => {
    const saved = backendAddress.set(address);
    showToast({ message: t(saved ? 'addressSaved' : 'addressNotSaved'), important: !saved });
    onClose();
  });
  return (
    <Sheet
      title={t('server')}
      onClose={onClose}
      dirty={isDirty}
      footer={<Button label={t('save')} onPress={save} />}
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
        onSubmitEditing={() => test()}
      />
      <Button
        variant="outline"
        icon="plug"
        label={t('test')}
        busy={shown !== null && !shown.result}
        onPress={test}
      />
      {shown?.result && <Notice {...shown.result} />}
    </Sheet>
  );
}
