export interface PrivacyTables {
  erased_emails: {
    email_hash: string;
  };
}
