// SpringCard's CCID service for bonded hosts, whose link is encrypted.
export const CCID_SERVICE = '7f20cdc5-a9fc-4c70-9292-3acf9de71f73';
export const COMMAND_CHARACTERISTIC = 'cd5bce75-65fc-4747-ab9a-ff82bfdfa7fb';
export const RESPONSE_CHARACTERISTIC = '94ede62e-0808-46f8-91ec-ac0272d67796';
export const STATUS_CHARACTERISTIC = 'dc2aa4ca-76a9-43f9-9fe5-127652837ef5';

// Bluetooth's standard Device Information service.
export const DEVICE_INFORMATION_SERVICE = '180a';
export const SERIAL_NUMBER_CHARACTERISTIC = '2a25';
