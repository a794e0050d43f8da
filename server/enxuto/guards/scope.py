"""Values that the guards read from a request's ASGI scope."""

from ipaddress import IPv6Address, IPv6Network

from starlette.types import Scope

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_route_path(scope: Scope) -> str:
    path: str = scope["path"]
    return path.removeprefix(scope.get("root_path", ""))


def get_address_key(scope: Scope) -> str:
    """Return the client's IPv4 address or IPv6 /64 network, since a subscriber owns a whole /64."""
    host: str = scope["client"][0] if scope.get("client") else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
