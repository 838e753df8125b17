import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { prefetchQuotes } from '@/hooks/queries/quotes';
import { App } from '@/navigation/App';
import { getLedger } from '@/store/records';

// Otherwise zod tries `new Function`, which the page's security policy reports as a violation.
z.config({ jitless: true });

// The holdings' prices travel while the first screen is being drawn.
prefetchQuotes([...getLedger().current.positions.keys()]);

registerRootComponent(App);
