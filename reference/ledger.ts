import { testLedgerCases } from './ledgerCases';

testLedgerCases('ledger.json');
