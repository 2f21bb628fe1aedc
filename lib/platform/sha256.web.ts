const SLICE_BYTES = 512 * 1024;

// Not Web Crypto, which copies its whole input and is missing on a plain-HTTP address.
export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = (await import("@noble/hashes/sha2.js")).sha256.create();
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    hash.update(bytes.subarray(start, start + SLICE_BYTES));
    await new Promise((resolve) => setTimeout(resolve));
  }
  return Array.from(hash.digest(), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
