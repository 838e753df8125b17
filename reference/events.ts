import { testLedgerCases } from './ledgerCases';

testLedgerCases('events.json');
