/** The settings of an invented operator. These keys protect nothing. */
export const operatorEnv = {
  PASS_SIGNING_KEYS: '1:q3Jm0uVd8cXyR1tLw5HbZkN7sEaP2oGfYi9TxC4vB6M=',
  HASH_SECRET: 'Jr7wQ2nXe5Lk9VbT0cYh3ZsUa8MfD1pGo6iRtN4xWqE',
  SELLER_NAME: 'Réseau Sportif Exemple',
  SELLER_ADDRESS: '12, avenue des Sports, 10000 Rabat',
  SELLER_EMAIL: 'contact@douz.example',
  SELLER_ICE: '001234567000089',
  SELLER_TAX_ID: '12345678',
  SELLER_PROFESSIONAL_TAX: '87654321',
};
