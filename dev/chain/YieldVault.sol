// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

import {ERC20, IERC20} from "@openzeppelin/contracts/token/ERC20/ERC20.sol";
import {ERC4626} from "@openzeppelin/contracts/token/ERC20/extensions/ERC4626.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

interface Mintable {
    function mint(address to, uint256 value) external;
}

/// An ERC-4626 vault whose share price compounds every second. It mints the yield that it pays.
/// Shares have 18 decimals and the asset has 6.
contract YieldVault is ERC4626 {
    uint256 private constant RAY = 1e27;
    uint256 private constant BASIS_POINTS = 10_000;

    uint256 private immutable growthPerSecond;
    uint256 private immutable deployedAt = block.timestamp;
    uint256 private initialPrice = RAY;
    uint256 public liquidity = type(uint256).max;

    error InsufficientLiquidity(uint256 assets, uint256 liquidity);

    /// @param growthPerSecond_ The factor by which the share price grows, scaled by RAY.
    constructor(IERC20 asset_, string memory name_, string memory symbol_, uint256 growthPerSecond_)
        ERC20(name_, symbol_)
        ERC4626(asset_)
    {
        growthPerSecond = growthPerSecond_;
    }

    /// Limits the total of further withdrawals. As in some real vaults, maxWithdraw
    /// does not reveal the limit: only a simulated call does.
    function setLiquidity(uint256 assets) external {
        liquidity = assets;
    }

    function takeLoss(uint256 basisPoints) external {
        initialPrice = (initialPrice * (BASIS_POINTS - basisPoints)) / BASIS_POINTS;
    }

    function totalAssets() public view override returns (uint256) {
        return convertToAssets(totalSupply());
    }

    function _decimalsOffset() internal pure override returns (uint8) {
        return 12;
    }

    function _convertToShares(uint256 assets, Math.Rounding rounding) internal view override returns (uint256) {
        return Math.mulDiv(assets, RAY * 10 ** _decimalsOffset(), _computeSharePrice(), rounding);
    }

    function _convertToAssets(uint256 shares, Math.Rounding rounding) internal view override returns (uint256) {
        return Math.mulDiv(shares, _computeSharePrice(), RAY * 10 ** _decimalsOffset(), rounding);
    }

    function _withdraw(address caller, address receiver, address owner, uint256 assets, uint256 shares)
        internal
        override
    {
        if (assets > liquidity) revert InsufficientLiquidity(assets, liquidity);
        liquidity -= assets;
        uint256 balance = IERC20(asset()).balanceOf(address(this));
        // Minting zero keeps the gas cost close to an estimate made before any yield accrued.
        Mintable(asset()).mint(address(this), Math.saturatingSub(assets, balance));
        super._withdraw(caller, receiver, owner, assets, shares);
    }

    /// initialPrice * growthPerSecond ** elapsed seconds, by repeated squaring.
    function _computeSharePrice() private view returns (uint256 price) {
        price = initialPrice;
        uint256 factor = growthPerSecond;
        for (uint256 exponent = block.timestamp - deployedAt; exponent > 0; exponent >>= 1) {
            price = (price * Math.ternary(exponent & 1 == 1, factor, RAY)) / RAY;
            factor = (factor * factor) / RAY;
        }
    }
}
