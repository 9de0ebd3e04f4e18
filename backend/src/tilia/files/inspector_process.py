"""The child process that inspects the files of one upload.

For each file, stdin carries a line with the byte count and then the content. The process answers
with one line of JSON on stdout: the fields of `FileProperties`, or `code` and `detail`.
"""

import ctypes
import json
import os
import resource
import signal
import sys
from dataclasses import asdict

from tilia.files.inspection import MEBIBYTE, InvalidFileError
from tilia.files.parsing import inspect_file

# CPU time does not advance while the process waits for an overloaded machine.
MAX_CPU_SECONDS = 5
MAX_MEMORY_BYTE_COUNT = 256 * MEBIBYTE
PR_SET_DUMPABLE = 4


def limit_resources() -> None:
    # SIGPROF has no handler, so it also ends the process inside native code.
    signal.setitimer(signal.ITIMER_PROF, MAX_CPU_SECONDS)
    # A core dump would write the plaintext to disk.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        # Linux ignores RLIMIT_CORE if `core_pattern` names a program.
        ctypes.CDLL(None).prctl(PR_SET_DUMPABLE, ctypes.c_ulong(0))
        # macOS does not support this limit.
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTE_COUNT, MAX_MEMORY_BYTE_COUNT))


def build_response(content: bytes) -> dict[str, object]:
    try:
        return asdict(inspect_file(content))
    except InvalidFileError as error:
        return {"code": error.code, "detail": error.detail}
    except Exception as error:
        # The file caused this, so it ends like a native crash. The message could quote the file.
        print(f"inspect_file raised {type(error).__name__}", file=sys.stderr, flush=True)
        os.abort()


def serve_requests() -> None:
    while line := sys.stdin.buffer.readline():
        response = build_response(sys.stdin.buffer.read(int(line)))
        print(json.dumps(response), flush=True)


if __name__ == "__main__":
    limit_resources()
    serve_requests()
