import re


def build_file_name(title: str, suffix: str) -> str:
    """Return an ASCII name that is safe in a header and on every file system."""
    return "-".join(["portolan", *re.findall(r"[A-Za-z0-9]+", title)]) + suffix
