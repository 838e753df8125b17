import { registerRootComponent } from 'expo';
import { prefetchQuotes } from '@/hooks/queries/quotes';
import { App } from '@/navigation/App';
import { getLedger } from '@/store/records';

// The holdings' prices travel while the first screen is being drawn.
prefetchQuotes([...getLedger().current.positions.keys()]);

registerRootComponent(App);
