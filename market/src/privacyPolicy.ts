/** The server shows this at `/privacy`, and the app shows it offline. */
export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary: 'Stock Research collects no data about you. It has no account, advertising or analytics.',
  sections: [
    {
      heading: 'Your records stay on your device',
      text: 'Watchlists, transactions, strategies, setups, reports and settings are stored only on this device. They leave it only when you back them up, export them or share them yourself. Those files are not encrypted. An iPhone’s own backup, if you have it on, includes the records too.',
    },
    {
      heading: 'What the market server sees',
      text: 'To show prices, the app sends the market server the symbols, dates and search text that it needs. That includes the symbols you hold or watch, but never quantities, amounts, notes or an identifier. As with any connection, the server also sees your network address.',
    },
    {
      heading: 'What the market server keeps',
      text: 'The server sets no cookie and logs no address, symbol or search text. It counts requests by address, in memory only, to limit their rate. If it relays another feed, it passes on the question but not your address. If it downloads prices, it passes on the symbol alone, and keeps those prices in a file named after it. Whoever runs the server, or a proxy in front of it, may keep logs of their own.',
    },
    {
      heading: 'App Lock',
      text: 'Your device checks your face, fingerprint or passcode. The app learns only whether the check passed.',
    },
    {
      heading: 'Links',
      text: 'A news link opens another site, which has its own policy.',
    },
    {
      heading: 'Erasing your data',
      text: 'Erase it in the app, remove the app, or clear the site’s data in your browser. Nobody else has a copy to erase.',
    },
  ],
} as const;
