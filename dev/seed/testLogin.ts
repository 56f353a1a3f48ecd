export const TEST_LOGIN = {
  email: 'camille@chevet.example',
  password: 'tournee-du-matin',
};
