export const DEMO_PASSWORD = 'paratonnerre';

export const demoEmails = {
  admin: 'claire.morel@rhone-foudre.example',
  technician: 'karim.benali@rhone-foudre.example',
  customer: 'helene.garnier@logistique-garnier.example',
  /** On the free plan, without sites. */
  newCustomer: 'paul.roux@mail.example',
  platformAdmin: 'support@fulmara.example',
};
