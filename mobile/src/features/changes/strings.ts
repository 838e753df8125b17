import { defineStrings } from '@/services/strings';

export const t = defineStrings('changes', {
  title: 'Changes',
  intro:
    'Your last {{limit}} changes, newest first. Any can be undone while your other records still add up without it.',
  emptyTitle: 'No changes yet',
  emptyMessage: 'What you add, edit or delete is listed here, and can be undone.',
  toPortfolio: 'Go to the portfolio',
  undone: 'Undone',
  undo: 'Undo',
  redo: 'Redo',
  spoken: '{{action}}: {{change}}',
  undoTitle: 'Undo this change?',
  redoTitle: 'Make this change again?',
  undoDone: 'Change undone',
  redoDone: 'Change made again',
  undoRefused: 'Not undone',
  redoRefused: 'Not redone',
  undoGone: 'No room to keep its undo',
  redoGone: 'No room to keep its redo',
});
