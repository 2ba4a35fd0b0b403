/** Downloads into memory, with the progress events and HTTP error text of expo-file-system. */
export async function downloadBytes(url, { onProgress, signal }) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`response has status: ${response.status}`);

  const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
  let bytesWritten = 0;
  const progressStream = new TransformStream({
    transform(chunk, controller) {
      bytesWritten += chunk.length;
      onProgress({ bytesWritten, totalBytes });
      controller.enqueue(chunk);
    },
  });
  const body = response.body.pipeThrough(progressStream);
  return new Uint8Array(await new Response(body).arrayBuffer());
}
