import { testBacktests } from './backtestCases';

testBacktests('plans.json');
