import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";

import type { AttachmentFault, NetworkFault } from "./history";

function throwNetworkError(): never {
	throw new TypeError("Network request failed");
}

/** One device's connection. Each request consumes the next of `faults`. */
export class FaultyNetwork {
	faults: NetworkFault[] = [];
	attachmentFault: AttachmentFault = "none";
	/** Runs once, between the server's handling of a request and the arrival of its late response. */
	onLateResponse: (() => Promise<void>) | null = null;
	private readonly delayedRequests: (() => Promise<Response>)[] = [];

	constructor(private readonly reachServer: Fetch) {}

	async sendRequest(url: string, init: RequestInit): Promise<Response> {
		// The account and team caches play no part in sync, and refreshing them would double the requests.
		if (/^\/(account|team)/.test(new URL(url).pathname)) throwNetworkError();
		const isAttachmentRequest = !/^\/(auth|sync)/.test(new URL(url).pathname);
		const deliverRequest = () =>
			isAttachmentRequest ? this.sendAttachmentRequest(url, init) : this.reachServer(url, init);
		switch (this.faults.shift() ?? "none") {
			case "none":
				return deliverRequest();
			case "droppedRequest":
				return throwNetworkError();
			case "lostResponse":
				return deliverRequest().then(throwNetworkError);
			case "duplicatedRequest":
				this.delayedRequests.push(deliverRequest);
				return deliverRequest().then(deliverRequest);
			case "delayedRequest":
				this.delayedRequests.push(deliverRequest);
				return throwNetworkError();
			case "captivePortal":
				return new Response("<h1>Hotel Wi-Fi</h1>", { headers: { "content-type": "text/html" } });
			case "lateResponse":
				return this.delayResponse(url, await deliverRequest());
		}
	}

	async deliverDelayedRequests(): Promise<void> {
		for (const deliverRequest of this.delayedRequests.splice(0)) await deliverRequest();
	}

	private async sendAttachmentRequest(url: string, init: RequestInit): Promise<Response> {
		const fault = this.attachmentFault;
		if (fault === "serverError") return new Response("<h1>Bad Gateway</h1>", { status: 502 });
		if (fault === "proxyRefusal" && init.method === "PUT")
			return new Response("<h1>Too Large</h1>", { status: 413 });
		const response = await this.reachServer(url, init);
		if (fault !== "cutOffBody" || !response.body) return response;
		return new Response((await response.arrayBuffer()).slice(0, 16), response);
	}

	private async delayResponse(url: string, response: Response): Promise<Response> {
		// A workspace switch waits for a token refresh, so it cannot run inside one.
		if (url.includes("/auth/")) return response;
		const { onLateResponse } = this;
		this.onLateResponse = null;
		await onLateResponse?.();
		return response;
	}
}
