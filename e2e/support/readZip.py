"""Prints the SHA-256 of each file in a ZIP, and the content of its text files, as JSON."""

import hashlib
import json
import sys
import zipfile

with zipfile.ZipFile(sys.argv[1]) as archive:
    files = {}
    for path in archive.namelist():
        content = archive.read(path)
        is_text = path.endswith((".json", ".csv", ".txt"))
        files[path] = {
            "sha256": hashlib.sha256(content).hexdigest(),
            "isPdf": content.startswith(b"%PDF-"),
            "text": content.decode() if is_text else None,
        }
json.dump(files, sys.stdout)
