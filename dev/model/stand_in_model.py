"""A stand-in for a chat-completions server. It runs no model.

    python dev/model/stand_in_model.py [--port 8080] [--behavior closedLibraries]

It checks the request as the servers' documentation describes, and by default answers every
question with the libraries that the prompt lists as open today.
"""

import argparse
import contextlib
import json
import threading
from collections.abc import Callable
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

Json = dict[str, Any]
Response = tuple[int, Json | str]
Behavior = Callable[[Json], Response]


def create_completion(content: str | None, finish_reason: str = "stop") -> Response:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return 200, {"id": "chatcmpl-stand-in", "object": "chat.completion", "choices": [choice]}


def create_reply(text: str, library_ids: list[str], target_date: str | None = None) -> Response:
    reply = {"text": text, "libraryIds": library_ids, "targetDate": target_date}
    return create_completion(json.dumps(reply))


def create_error(status: int, error_type: str, message: str) -> Response:
    return status, {"error": {"message": message, "type": error_type, "code": status}}


def answer_for_today(request: Json, *, includes_closed: bool = False) -> Response:
    system_message, user_message = request["messages"]
    schedule_lines = system_message["content"].split("# Schedules\n")[1].splitlines()[1:]
    rows = [line.split("|") for line in schedule_lines]
    library_ids = [row[0] for row in rows if includes_closed or row[1] not in {"X", "?"}]
    today = json.loads(user_message["content"])["today"]
    return create_reply("Stand-in model: these libraries are open today.", library_ids, today)


BEHAVIORS: dict[str, Behavior] = {
    "correct": answer_for_today,
    "closedLibraries": lambda request: answer_for_today(request, includes_closed=True),
    "inventedLibrary": lambda request: create_reply("Try the Atlantis Library.", ["lib-atlantis"]),
    "prose": lambda request: create_completion("Sure! Here are some libraries."),
    "truncated": lambda request: create_completion('{"libraryIds": ["lib-0', "length"),
    "nullContent": lambda request: create_completion(None),
    "wrongTypes": lambda request: create_completion('{"text": 1, "libraryIds": "lib-001"}'),
    "invalidDate": lambda request: create_reply("Open then.", ["lib-001"], "next Sunday"),
    "noChoices": lambda request: (200, {"choices": []}),
    "html": lambda request: (200, "<html>Proxy error</html>"),
    "oversized": lambda request: create_reply("x" * 1_000_000, []),
    "loading": lambda request: create_error(503, "unavailable_error", "Loading model"),
    "contextOverflow": lambda request: create_error(
        400, "exceed_context_size_error", "the request exceeds the available context size"
    ),
}


def is_valid_request(request: Json) -> bool:
    response_format = request.get("response_format", {})
    return (
        bool(request.get("model"))
        and bool(request.get("messages"))
        and response_format.get("type") == "json_schema"
        and response_format.get("json_schema", {}).keys() >= {"name", "schema"}
        and "uniqueItems" not in json.dumps(response_format)
    )


class StandInModel(ThreadingHTTPServer):
    """Assign `behavior` to change the responses. `requests` holds the bodies received."""

    def __init__(self, port: int = 0, behavior: Behavior = answer_for_today) -> None:
        super().__init__(("127.0.0.1", port), CompletionHandler)
        self.behavior = behavior
        self.requests: list[Json] = []
        self.authorization: str | None = None
        self.url = f"http://127.0.0.1:{self.server_port}/v1"

    def start_in_background(self) -> None:
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()


class CompletionHandler(BaseHTTPRequestHandler):
    server: StandInModel

    def do_POST(self) -> None:
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(request)
        self.server.authorization = self.headers["Authorization"]
        if self.path != "/v1/chat/completions":
            status, body = create_error(404, "not_found_error", "File Not Found")
        elif not is_valid_request(request):
            status, body = create_error(400, "invalid_request_error", "Invalid request")
        else:
            status, body = self.server.behavior(request)

        payload = (body if isinstance(body, str) else json.dumps(body)).encode()
        # The client disconnects after its timeout or its size limit.
        with contextlib.suppress(ConnectionError):
            self.send_response(status)
            self.send_header("Content-Type", "application/json")
            self.send_header("Content-Length", str(len(payload)))
            self.end_headers()
            self.wfile.write(payload)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8080)
    parser.add_argument("--behavior", choices=BEHAVIORS, default="correct")
    arguments = parser.parse_args()
    model = StandInModel(arguments.port, BEHAVIORS[arguments.behavior])
    print(f"Start the API with ASSISTANT_MODEL_URL={model.url}", flush=True)
    model.serve_forever()
