const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*(?::\d+)?)(?:[/?#]\S*)?$/;

/** The server in what someone typed or pasted: a bare name, its address, or any link into it. */
export function toServerUrl(text: string): string | null {
  const [, scheme = 'https', host] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : null;
}
