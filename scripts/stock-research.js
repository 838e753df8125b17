#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

process.argv.splice(2, 0, '--web', fileURLToPath(new URL('../dist/web', import.meta.url)));
await import('../dist/server.cjs');
