import { testBacktests } from './backtestCases';

testBacktests('backtests.json');
