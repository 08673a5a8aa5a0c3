import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.polling import TIMEOUT_SECONDS


def connect_socket(server):
    return connect(f"{server.url.replace('http', 'ws')}/events", proxy=None)


def send_token(socket, access_token):
    socket.send(json.dumps({"type": "authenticate", "token": access_token}))


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        socket.recv(TIMEOUT_SECONDS)
    return closed.value.rcvd.code


@contextmanager
def subscribe_to_events(server, access_token):
    with connect_socket(server) as socket:
        send_token(socket, access_token)
        assert receive_message(socket) == {"type": "ready"}
        yield socket
