import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import QRCode from 'qrcode';
import { TEST_ADMIN } from './testAdmin.mjs';

const PREFERRED_PORTS = { server: 8080, phone: 8081, preview: 8082 };
const DEVELOPMENT_CLIENT_URL = 'exp+ascent://expo-development-client/';
// Ethernet and Wi-Fi, as opposed to VPN tunnels and container bridges.
const LAN_INTERFACE_PATTERN = /^(en|eth|wl)/;

function findLanAddress() {
  const lanAddress = Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (LAN_INTERFACE_PATTERN.test(name) ? addresses : []))
    .find(({ family }) => family === 'IPv4');
  return lanAddress?.address ?? '127.0.0.1';
}

/** Chooses free ports, and the address of this machine that a phone on its network can reach. */
export async function chooseAddresses() {
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
  const ports = {};
  for (const [name, port] of Object.entries(PREFERRED_PORTS)) {
    ports[name] = await getPort({ port });
  }
  return {
    host,
    ports,
    serverUrl: `http://${host}:${ports.server}`,
    phoneUrl: `http://${host}:${ports.phone}`,
    previewUrl: `http://localhost:${ports.preview}`,
  };
}

export async function printAddresses({ serverUrl, phoneUrl, previewUrl }) {
  const launchUrl = `${DEVELOPMENT_CLIENT_URL}?${new URLSearchParams({ url: phoneUrl })}`;
  console.log(`
${await QRCode.toString(launchUrl, { type: 'terminal', small: true })}
  Phone        ${phoneUrl} (scan the code with a development build installed)
  Preview      ${previewUrl}
  Server       ${serverUrl}
  Test login   ${TEST_ADMIN.email} / ${TEST_ADMIN.password} (Settings, long-press the version number)

Press Ctrl-C to stop.
`);
}
